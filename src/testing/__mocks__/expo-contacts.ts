// The real module throws on import without its native half. Jest applies this to every phone test.

export const Contact = { getAllDetails: jest.fn(async () => []) };
export const ContactField = { EMAILS: 'emails' };
export const requestPermissionsAsync = jest.fn(async () => ({ granted: true }));
