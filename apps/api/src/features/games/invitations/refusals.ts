import { LIMITS, type Obstacle, Refusal } from "@rtgo/shared";
import { gameOver } from "../access";
import type { GameRow } from "../schema";

export const staleAnswer = () =>
  new Refusal("stale_answer", "A newer, different answer was given on another phone");

export const tooManyPlayers = () =>
  new Refusal(
    "limit_reached",
    `A game has at most ${LIMITS.playersPerGame} players, with its organizer`,
    { reason: "playersPerGame" },
  );

export function refusalFor(obstacle: Obstacle, game: GameRow): Refusal {
  switch (obstacle) {
    case "game_over":
      return gameOver(game.state);
    case "no_such_move":
      return staleAnswer();
    case "invitation_removed":
      return new Refusal(obstacle, "This invitation was withdrawn");
    case "not_friends":
      return new Refusal(obstacle, "The organizer and the invitee must be friends");
    case "already_asked_again":
      return new Refusal(obstacle, "Someone who declined can be asked again only once");
  }
}
