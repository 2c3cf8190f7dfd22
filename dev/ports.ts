export const DEV_PORTS = { api: 4000, smtp: 1025, mailInbox: 1080, metro: 8081, preview: 8082 };
