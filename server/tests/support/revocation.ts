// These functions write to the database directly, so that no live event or other side effect of the
// member routes can be what revokes the access.

function executeForMember(organisation, member, sql) {
  return organisation.runInScope((db) => db.executeWrite(sql, { id: member.id }));
}

export function deactivateMember(organisation, member) {
  return executeForMember(organisation, member, 'UPDATE members SET active = FALSE WHERE id = :id');
}

export function demoteMember(organisation, member) {
  return executeForMember(
    organisation,
    member,
    "UPDATE members SET role = 'employee' WHERE id = :id",
  );
}

export function removeStoreAssignments(organisation, member) {
  return executeForMember(
    organisation,
    member,
    'DELETE FROM store_assignments WHERE member_id = :id',
  );
}
