/** Turns the screen up to full, and answers the function that turns it back. */
export type Brighten = () => Promise<() => void>;
