/**
 * Converts `deviceTime` to the server's clock. The device's clock read `sentAt` when the server's read
 * `receivedAt`. The result lies between the Unix epoch and `receivedAt`.
 */
export function convertToServerTime(
  deviceTime: string,
  sentAt: string | undefined,
  receivedAt: Date,
): Date {
  const clockErrorMs =
    sentAt === undefined ? 0 : receivedAt.getTime() - Date.parse(sentAt);
  return new Date(
    Math.max(
      0,
      Math.min(Date.parse(deviceTime) + clockErrorMs, receivedAt.getTime()),
    ),
  );
}
