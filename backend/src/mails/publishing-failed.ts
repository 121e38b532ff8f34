import { composeMail } from './layout';

type Failure = Record<'to' | 'title' | 'podcastTitle' | 'url', string>;

export const publishingFailedMail = ({ to, title, podcastTitle, url }: Failure) =>
  composeMail({
    to,
    subject: `“${title}” could not be published`,
    heading: 'Your episode did not go out',
    lead: `“${title}” was due in ${podcastTitle}, but it had no merged audio. Merge it in the Studio, then publish or schedule it again.`,
    focus: { label: 'Open the episode', url },
    footnote: 'Your recordings and notes are safe, and listeners have seen nothing.',
  });
