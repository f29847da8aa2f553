/** `[text, expected]` for both implementations of `normalizeSearchText`: the server's and the app's. */
export const SEARCH_TEXT_CASES = [
  ["O'Brien", 'obrien'],
  ['O’Brien', 'obrien'],
  ['Zoë Müller-Nguyễn', 'zoemullernguyen'],
  ['Łukasz Sørensen', 'lukaszsorensen'],
  ['Strauß', 'strauss'],
  ['Đorđe Yıldız', 'dordeyildiz'],
  ['Þórður Sæther, Cœur', 'thordursaethercoeur'],
  ['Smith & Sons / Fleet', 'smithsonsfleet'],
  ['+1 (416) 555.0142', '14165550142'],
  ['#JC-000123', 'jc000123'],
  ['ＡＢ １２', 'ab12'],
  ['%_', ''],
];
