export type MetricsTables = object;
