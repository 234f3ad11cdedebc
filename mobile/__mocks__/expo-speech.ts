export const speak = jest.fn();
