/** Returns the nodes of an iOS or Android view tree in depth-first order. */
export function listNodes(node) {
  const children = [node.children ?? node.props.children].flat().filter(Boolean);
  return [node, ...children.flatMap(listNodes)];
}

export function findNodes(tree, type) {
  return listNodes(tree).filter((node) => node.type === type);
}

export function listTexts(tree) {
  return listNodes(tree).flatMap((node) => node.props.text ?? []);
}

export function findModifier(node, type) {
  return node.props.modifiers?.find((modifier) => modifier.$type === type);
}
