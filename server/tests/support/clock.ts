export async function fetchClockToken(stationMember, store) {
  const response = await stationMember.get(`/clock-sessions/${store.id}/token`);
  return response.body.token;
}

/** Scans, as `member`, the code that `stationMember` currently shows for `store`. */
export async function scanCurrentCode(member, stationMember, store) {
  return member.post('/clock/scan', { token: await fetchClockToken(stationMember, store) });
}
