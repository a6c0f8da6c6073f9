/** The device's IANA zone, such as "Asia/Kolkata". Read each time, since counsellors travel. */
export const deviceTimeZone = () => Intl.DateTimeFormat().resolvedOptions().timeZone;
