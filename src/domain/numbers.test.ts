import { parseWholeNumber } from './numbers';

test.each(['45', ' 45 ', '045', '٤٥', '۴۵'])('parses "%s" as 45', (text) => {
  expect(parseWholeNumber(text)).toBe(45);
});

test.each(['', ' ', '4 5', '4.5', '-4', '1e2', '0x10', '45min'])('refuses "%s"', (text) => {
  expect(parseWholeNumber(text)).toBeNaN();
});
