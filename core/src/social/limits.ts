export const SOCIAL_LIMITS = {
  searchLength: 100,
  locationLength: 200,
  noteLength: 1000,
  announcementTitleLength: 200,
  announcementBodyLength: 5000,
  peoplePerPage: 30,
  messagesPerPage: 50,
} as const;
