/** As on the platforms, a resource has only the fields that the request names. */
export function selectFields(resource: Record<string, unknown>, fieldNames: string[]): Record<string, unknown> {
  return Object.fromEntries(fieldNames.map((name) => [name, resource[name]]));
}
