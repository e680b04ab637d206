import { expect, test } from 'vitest';
import { replaceNames } from './names';

test.each([
  ['Amit', "AMIT's vitamit and Amitabh", "#'s vitamit and Amitabh"],
  ['Zoë', 'zoe and Zoës', '# and #'],
  ['Анна', 'с Анной и Анну, не аннулировать', 'с # и #, не аннулировать'],
  ['राम', 'राम को आराम और रामायण', '# को आराम और रामायण'],
  ['ராகுல்', 'ராகுலுக்கு ராகுல் ராகு', '# # ராகு'],
  ['李明', '李明比明天好', '#比明天好'],
  ['Will', 'Will I see Will? I will.', 'Will I see #? I will.'],
  ['<b>=1+1(', 'Is <b>=1+1( well?', 'Is # well?'],
])('finds %s in %j', (name, text, replaced) => {
  expect(replaceNames([text], [name], () => '#')).toEqual([replaced]);
});
