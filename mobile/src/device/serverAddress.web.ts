export const serverUrl: string = window.location.origin;
export const linkBasePath: string | undefined = 'app';
