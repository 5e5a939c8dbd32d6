/** A rule said no. The message is for the user, and trying again would change nothing. */
export class Refusal extends Error {}
