/** Something that the phone could not do. Its message is fit to show, and says what to do next. */
export class DeviceError extends Error {}
