export const links = {
  title: "Invitation",
  invitesYou: "{{name}} invites you",
  friendship:
    "This link is an offer of friendship: accepting makes you and {{name}} friends in the app.",
  approval:
    "{{name}} approves each newcomer. You’ll then see the place, the notes and who is going.",
  free: "Answering is free, and needs only an account.",
  nobody: "Nobody has accepted yet",
  placesLeft_one: "1 place left",
  placesLeft_other: "{{count}} places left",
  full: "Full: you would join the waiting list",
  acceptWith: { facebook: "Accept with Facebook", email: "Accept with e-mail" },
  accepting: "Accepting “{{title}}”",
  unsent: "Your answer goes out when you have signal. No place is kept until then.",
  refused: "Couldn’t accept “{{title}}”",
  keptOut: "You can’t join this game by its link. Ask the organizer to invite you.",
  dead: {
    title: "This link doesn’t work",
    message: "It was turned off or replaced, or its game is over. Ask the organizer for a new one.",
    leave: "Go to the app",
  },
  request: {
    section: "Waiting for approval",
    title: "Waiting for {{name}}",
    message:
      "You’ve asked to play, and have no place yet. You’ll be told as soon as there is an answer.",
    question: "Withdraw your request?",
    again: "You can ask again with the link.",
    keep: "Keep waiting",
    withdrawn: "Request withdrawn",
    cancelled: "This game was cancelled.",
    ended: "This game is over.",
  },
  share: {
    title: "Invite by link",
    intro:
      "Anyone with the link sees the title, the time and your name, and can ask to play. Whoever you approve becomes your friend.",
    introOpen: "Anyone with the link can join this game, and becomes your friend.",
    create: "Create link",
    message: "Join “{{title}}”, {{when}}",
    send: "Share",
    copy: "Copy link",
    copied: "Link copied",
    notCopied: "Couldn’t copy. Select the link and copy it by hand.",
    code: "QR code",
    codeLabel: "QR code of the link to {{title}}",
    scan: "Scan it with a phone’s camera to ask to play.",
    scanOpen: "Scan it with a phone’s camera to join.",
    auto: "Let people in without asking",
    autoHint: "Anyone who has the link gets in, and will see everyone’s position during the game.",
    replace: {
      action: "Replace link",
      title: "Replace the link?",
      message:
        "The old link and its QR code stop working. Those who have already asked or joined stay.",
      done: "Link replaced",
    },
    turnOff: {
      action: "Turn off link",
      title: "Turn off the link?",
      message:
        "The link and its QR code stop working for good. Those who have already asked or joined stay.",
      done: "Link turned off",
    },
  },
} as const;
