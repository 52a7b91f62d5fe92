import { getTitleFromFileName } from './getTitleFromFileName';

test.each([
  ['Will.pdf', 'Will'],
  ['Policy 2019/44.pdf', 'Policy 2019/44'],
  ['IMG_0042.JPEG', 'IMG_0042'],
  ['Eulogy v1.2.pages', 'Eulogy v1.2'],
  ['Hymn.mp3', 'Hymn'],
  ['Scan 2027.05.01', 'Scan 2027.05.01'],
  ['Letter to Dr. Lee', 'Letter to Dr. Lee'],
  [' \u200EDeed  copy .pdf ', 'Deed copy'],
  ['Jose\u0301.pdf', 'Jos\u00E9'],
  ['.pdf', 'Document'],
  ['', 'Document'],
])('converts %j to %j', (fileName, expected) => {
  expect(getTitleFromFileName(fileName)).toBe(expected);
});
