/** One call to a service. */
export interface Step {
  name: string;
  run(): Promise<void>;
}
