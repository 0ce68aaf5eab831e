const MB = 1024 * 1024;

export const LIMITS = {
  csvBytes: 200 * MB,
  xlsxUnpackedBytes: 150 * MB,
  programmeFileBytes: 50 * MB,
  rows: 100_000,
  rowBytes: MB,
  attachmentBytes: 100 * MB,
  imageBytes: 20 * MB,
  jsonBodyBytes: MB,
  socketFrameBytes: 32 * 1024,
  partBytes: 500_000,
  nameLength: 200,
  bioLength: 5000,
  abstractLength: 100_000,
  messageLength: 2000,
  signInCodeDigits: 8,
  meetingRequestsPerDay: 20,
  assistantQuestionsPerDay: 30,
} as const;
