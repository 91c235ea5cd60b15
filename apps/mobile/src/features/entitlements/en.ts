export const entitlements = {
  title: "Subscription",
  locked: "Needs a subscription",
  seePlans: "See plans",
  resubscribe: "Resubscribe",
  manage: "Manage subscription",
  fixPayment: "Fix payment",
  restore: "Restore purchase",
  deletionNote:
    "Deleting your account does not cancel your subscription. Cancel it in the store first.",
  plan: "{{months}} months",
  statusWithPlan: "{{status}} · {{months}}-month plan",

  heading: {
    browse: "Play live with your team",
    start: "Subscribe to start your game",
    join: "Subscribe to join the live game",
    chat: "Subscribe to chat with your team",
    compass: "Subscribe to use the compass",
    status: "Subscribe to see friends’ status",
  },
  /** For someone whose subscription exists, and so must not be told to subscribe. */
  waitingHeading: {
    browse: "Your subscription",
    start: "Starting your game needs an active subscription",
    join: "Joining the live game needs an active subscription",
    chat: "Chat needs an active subscription",
    compass: "The compass needs an active subscription",
    status: "Friends’ status needs an active subscription",
  },
  pitch: "See your whole team, and stay in touch.",
  benefits: {
    map: "Live map",
    chat: "Chat and voice",
    compass: "Compass",
    status: "Friends’ status",
  },
  staysFree: "Planning games, friends, invitations and battlefields stay free.",

  offer: {
    plans: "Plans",
    trial_one: "{{count}} month free",
    trial_other: "{{count}} months free",
    perMonth: "{{price}} a month",
    startTrial: "Start free trial",
    subscribe: "Subscribe for {{price}}",
    chargedLater: "Free until {{date}}, then {{price}} every {{months}} months.",
    chargedNow: "{{price}} today, then every {{months}} months.",
    renewal:
      "Your store account is charged, and the subscription renews by itself until you cancel. Cancel in the store at least 24 hours before a trial or period ends.",
    failed: "Couldn’t load the plans",
    unavailable: "Purchases aren’t available on this server",
    askOperator: "Ask whoever runs it to give access to @{{username}}.",
  },

  checkout: {
    storeSilent: "The store didn’t answer. Try again in a moment.",
    purchaseFailed: "The purchase didn’t go through",
    purchaseFailedWhy: "Check your connection and your payment method, then try again.",
    restoreFailed: "Couldn’t restore",
    activating: "Activating",
    activatingWhy:
      "Your purchase is safe on this phone. It unlocks as soon as the server answers, even if you close the app. You won’t pay again.",
    awaitingApproval: "Waiting for approval",
    awaitingApprovalWhy:
      "Access starts by itself once it is approved. Asking again won’t charge twice.",
    restoring: "Asking the store…",
    retryNow: "Try now",
    nothingFound: "Nothing to restore",
    nothingFoundWhy: "This phone’s store account has no subscription to this app.",
    restoredExpired: "That subscription has expired",
    restoredInactive: "That subscription is not active",
    taken: "This subscription belongs to another account",
    takenWhy: "One purchase unlocks one account. Sign in to that account, or delete it to free it.",
    refused: "Couldn’t activate your purchase",
    purchased: "You’re subscribed.",
    restored: "Subscription restored.",
  },

  status: {
    never: {
      title: "Not subscribed",
      detail: "Live games, chat, the compass and friends’ status need a subscription.",
    },
    pending: {
      title: "Waiting for approval",
      detail: "The store has not approved your purchase yet. Access starts as soon as it does.",
    },
    trial: {
      title: "Free trial",
      detail: "Ends on {{date}}. Your plan’s price is charged then.",
      priced: "Ends on {{date}}. {{price}} is charged then.",
    },
    paid: { title: "Subscribed", detail: "Renews on {{date}}." },
    granted: { title: "Access granted", detail: "Given by this server’s operator until {{date}}." },
    cancelled: { title: "Cancelled", detail: "Ends on {{date}}. You won’t be charged again." },
    grace: {
      title: "Payment problem",
      detail: "Your last payment failed. Fix it in the store by {{date}} to keep access.",
    },
    on_hold: {
      title: "On hold",
      detail: "Your payment failed. Fix it in the store to get access back.",
    },
    paused: {
      title: "Paused",
      detail: "You paused your subscription. Resume it in the store to get access back.",
    },
    expired: {
      title: "Expired",
      detail: "Your access has ended.",
      dated: "Your access ended on {{date}}.",
    },
    refunded: { title: "Refunded", detail: "Your purchase was refunded, so access has ended." },
    unknown: { title: "Not checked yet", detail: "Your status shows once the server answers." },
  },

  /** In place of a status's `detail`, for someone whose access does not hang on it yet. */
  besideGrant: {
    pending: "The store has not approved your purchase yet.",
    grace: "Your last payment failed. Fix it in the store by {{date}} to keep your subscription.",
    on_hold: "Your payment failed. Fix it in the store to keep access after the grant ends.",
    paused:
      "You paused your subscription. Resume it in the store to keep access after the grant ends.",
  },

  resume: {
    ended: "This game has ended in the meantime.",
    cancelled: "This game was cancelled in the meantime.",
    gone: "This game is no longer there.",
  },

  lost: {
    title: "Sharing has stopped",
    resume: "Resume",
    giveUp: "Leave the live map",
    regain: "Get access",
    sharingStopped: "Your team sees you as paused.",
    strip: "Sharing stopped: {{why}}",
    why: {
      expired: "access expired",
      refunded: "purchase refunded",
      on_hold: "payment failed",
      paused: "subscription paused",
    },
    cannotOpen: "This can’t be opened",
  },

  trialOffer: {
    title: "Playing live needs a subscription",
    trial:
      "Your place is kept either way. Start a free trial before the game, while you have signal.",
    plain: "Your place is kept either way. Get access before the game, while you have signal.",
    liveTrial: "This game is live. Start a free trial to join your team on the map.",
    livePlain: "This game is live. Get access to join your team on the map.",
    action: "Try it free",
  },

  lapse: {
    before: "Your access ends before this game",
    during: "Your access ends during this game",
    when: "It ends on {{when}}. The live map, chat and the compass stop then.",
  },

  testStore: {
    title: "Test store",
    note: "This is a test store, for local mode only. No money changes hands.",
    outcome: "What the store does next",
    outcomes: {
      succeeds: "Purchase succeeds",
      cancelled: "Purchase is cancelled",
      fails: "Purchase and restore fail",
      pending: "Purchase waits for approval",
      activating: "Paid, but not confirmed for 10 seconds",
      plansSlow: "Plans load slowly",
      plansFail: "Plans fail to load",
    },
    status: "Your status",
    absent: "This server has no test store",
    expireSoon: "Expire access in 10 seconds",
    expiring: "Access ends in 10 seconds.",
  },
} as const;
