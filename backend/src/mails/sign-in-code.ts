import { composeMail } from './layout';

export const signInCodeMail = (to: string, code: string, minutes: number) =>
  composeMail({
    to,
    subject: `${code} is your Mynah code`,
    heading: 'Your sign-in code',
    lead: `Type this code in Mynah. It works once, in the next ${minutes} minutes.`,
    focus: { code },
    footnote: 'If you did not ask for it, you can ignore this mail. Nobody can sign in without the code.',
  });
