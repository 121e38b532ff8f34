// A phone has all of the app's code from the start. The browser's version of this file fetches the Studio's apart.
export { StudioScreen } from './StudioScreen';

export function useStudioCode() {}
