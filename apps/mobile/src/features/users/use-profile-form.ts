import { zodResolver } from "@hookform/resolvers/zod";
import { displayNameSchema, placeSchema, type User, usernameSchema } from "@rtgo/shared";
import { useMutation } from "@tanstack/react-query";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { useAccount, useMe } from "../../client-context";

const formSchema = z
  .object({
    username: usernameSchema,
    displayName: z.string().trim().length(0).or(displayNameSchema),
    avatarUrl: z.string().nullable(),
    discoverable: z.boolean(),
    home: placeSchema.nullable(),
  })
  .refine(({ discoverable, home }) => !discoverable || home !== null, { path: ["home"] });

export type ProfileValues = z.infer<typeof formSchema>;

const toValues = ({ homeLat: lat, homeLng: lng, ...user }: User): ProfileValues => ({
  username: user.username ?? "",
  displayName: user.displayName,
  avatarUrl: user.avatarUrl,
  discoverable: user.discoverable,
  home:
    lat === null || lng === null
      ? null
      : { lat, lng, label: user.homePlaceLabel ?? `${lat}, ${lng}` },
});

export function useProfileForm() {
  const { api, user, queries } = useAccount();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: toValues(useMe()) });
  const save = useMutation({
    mutationFn: ({ home, displayName, ...profile }: ProfileValues) =>
      api.updateMe({
        body: {
          ...profile,
          displayName: displayName || profile.username,
          homeLat: home?.lat ?? null,
          homeLng: home?.lng ?? null,
          homePlaceLabel: home?.label ?? null,
        },
      }),
    onSuccess(saved) {
      user.setState(saved);
      void queries.invalidate("searchUsers");
    },
  });
  return { form, save };
}

export type ProfileFormState = ReturnType<typeof useProfileForm>;
