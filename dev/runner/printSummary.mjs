const formatTable = rows => {
  const columnWidths = rows[0].map((_, index) =>
    Math.max(...rows.map(row => row[index].length)),
  );
  return rows
    .map(row => row.map((cell, index) => cell.padEnd(columnWidths[index])))
    .map(cells => `  ${cells.join('  ').trimEnd()}`)
    .join('\n');
};

/** Prints the running services' `addresses` and the test `accounts`. */
export const printSummary = ({ addresses, accounts }) => {
  const accountRows = accounts.map(({ username, password, role, farmName }) => [
    username,
    password,
    role,
    farmName ?? 'Back office',
  ]);
  console.log(
    [
      '\nCassis is running. Press Ctrl-C to stop.',
      formatTable(Object.entries(addresses)),
      formatTable([['Username', 'Password', 'Role', 'Where'], ...accountRows]),
      '',
    ].join('\n\n'),
  );
};
