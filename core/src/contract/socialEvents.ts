export const socialServerEvents = [] as const;

export const socialClientEvents = [] as const;
