export type PostsTables = Record<never, never>;
