export const sessionQrPayload = (congressId: string, qrCode: string) =>
  `${congressId}:${qrCode}`;
