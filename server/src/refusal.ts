/** Something that the administrator can put right. The console prints its message and no stack. */
export class Refusal extends Error {}
