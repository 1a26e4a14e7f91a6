/** A function that turns an array of values into a row with these names. */
export function rowMaker(names) {
  // Rows that all start from one shape are much quicker to fill and to read.
  const blank = Object.fromEntries(names.map((name) => [name, null]));
  return (values) => {
    const row = { ...blank };
    for (let column = 0; column < names.length; column += 1) row[names[column]] = values[column];
    return row;
  };
}
