export function archiveStore(owner, store) {
  return owner.patch(`/stores/${store.id}`, { archived: true });
}
