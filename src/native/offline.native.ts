/** An installed app is already all on the phone. */
export function keepForOffline(): void {}
