export async function withPhoneClockAhead(ms, steps) {
  const realNow = Date.now;
  const ahead = jest.spyOn(Date, 'now').mockImplementation(() => realNow() + ms);
  await steps().finally(() => ahead.mockRestore());
}
