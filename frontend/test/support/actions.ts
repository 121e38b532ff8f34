import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

export const press = async (name, role = 'button') => fireEventAsync.press(await screen.findByRole(role, { name }));

export const fill = async (label, text) => fireEventAsync.changeText(await screen.findByLabelText(label), text);

/** Lets time pass for work that waits on a timer. */
export const inTime = (work) => waitFor(() => Promise.allSettled([work])).then(() => work);
