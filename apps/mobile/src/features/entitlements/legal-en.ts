/** Shown where the operator has set no `TERMS_URL` or `PRIVACY_URL`. */
export const legal = {
  terms: {
    title: "Terms of use",
    sections: [
      {
        heading: "What you get",
        body: "A subscription opens live games, chat, the compass and friends’ status for one account. Everything else is free.",
      },
      {
        heading: "Payment and renewal",
        body: "Your store account is charged when you buy, or when your free trial ends. The subscription then renews for the same period until you cancel it in the store, at least 24 hours before the period ends. A free trial is offered once.",
      },
      {
        heading: "Cancelling and refunds",
        body: "After cancelling you keep access until the period ends. Refunds are up to the store, and end access at once. Deleting your account or the app does not cancel a subscription.",
      },
      {
        heading: "Safety",
        body: "Positions and messages depend on GPS, signal and battery, and can be late, wrong or missing. Never rely on the app alone where life is at stake, or to decide that a shot is safe.",
      },
      {
        heading: "Conduct",
        body: "Don’t use the app to harass or follow anyone. You can block and report other users.",
      },
    ],
  },
  privacy: {
    title: "Privacy",
    sections: [
      {
        heading: "What the server keeps",
        body: "Your sign-in details, profile, friends, games, battlefields, markers and messages, and your subscription’s plan and status. Payment details stay with the store.",
      },
      {
        heading: "Your position",
        body: "It is shared only after you join a live game, and only with the players of that game, along with your speed and battery level. Turning sharing off deletes your trail and keeps one last position. Positions are deleted 30 days after the game ends.",
      },
      {
        heading: "Being found",
        body: "If you choose to be discoverable, people searching near your home area see its name and a rough distance. Your e-mail address is never shown.",
      },
      {
        heading: "Who else sees it",
        body: "Whoever runs this server holds its database, and their mail provider carries the mails about your games, which you can turn off under Account. A map provider, if one is used, sees which area you look at. Crash reports, if they are on, hold errors and your user id, never a position.",
      },
      {
        heading: "Deleting your account",
        body: "Account › Delete account removes your profile, friendships, positions and messages. A report about you stays with whoever runs this server, with your username, for up to 90 days.",
      },
    ],
  },
} as const;
