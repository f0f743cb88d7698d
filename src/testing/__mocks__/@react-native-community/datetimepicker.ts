// On Android the real module throws on import without its native half.

export const DateTimePickerAndroid = { open: jest.fn() };
export default 'DateTimePicker';
