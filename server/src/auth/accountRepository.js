const SELECT_ACCOUNT = `
  SELECT accounts.*, farms.name AS farm_name, farms.grower_code, farms.active AS farm_active
  FROM accounts JOIN farms ON farms.id = accounts.farm_id`;

function toAccount(row) {
  return {
    user: {
      id: row.id,
      farmId: row.farm_id,
      role: row.role,
      displayName: row.display_name,
    },
    farm: { id: row.farm_id, name: row.farm_name, growerCode: row.grower_code },
    passwordHash: row.password_hash,
    credentialVersion: row.credential_version,
    isEnabled: row.active && row.farm_active,
  };
}

async function findAccount(pool, column, value) {
  const { rows } = await pool.query(
    `${SELECT_ACCOUNT} WHERE accounts.${column} = $1`,
    [value],
  );
  return rows.map(toAccount)[0];
}

/** Finds an account, with its farm, by normalized username. */
export function findAccountByUsername(pool, username) {
  return findAccount(pool, 'username', username);
}

/** Finds an account, with its farm, by ID. */
export function findAccountById(pool, accountId) {
  return findAccount(pool, 'id', accountId);
}
