import { composeMail } from './layout';

type Takedown = Record<'to' | 'kind' | 'title' | 'url', string>;

export const takedownMail = ({ to, kind, title, url }: Takedown) =>
  composeMail({
    to,
    subject: `“${title}” was taken down`,
    heading: `Your ${kind} was taken down`,
    lead: `A moderator reviewed “${title}” and removed it from Mynah. Listeners can no longer find or play it.`,
    focus: { label: 'Open your podcasts', url },
    footnote: 'It cannot be restored from the app. The rest of your account is as it was.',
  });
