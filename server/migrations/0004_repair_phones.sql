-- Release 0.1 gave many French numbers the wrong country code, mostly Martinique's. Their last nine digits are right,
-- and tell the true code. Overseas 09 numbers that were typed with their own code keep it.
UPDATE "profiles"
SET "phone" = CASE
  WHEN right("phone", 9) ~ '^(26[239]|268[89]|639(?!98)|69[23]|7092|7093[5-9])' THEN '+262'
  WHEN right("phone", 9) ~ '^508' THEN '+'
  WHEN right("phone", 9) ~ '^708[45]' THEN '+508'
  WHEN right("phone", 9) ~ '^(590|5987|69[01]|7090)' THEN '+590'
  WHEN right("phone", 9) ~ '^(594|5988|694|7093[0-4])' THEN '+594'
  WHEN right("phone", 9) ~ '^(596|5989|69[67]|7091)' THEN '+596'
  ELSE '+33'
END || right("phone", 9)
WHERE "phone" ~ '^[+](33|262|590|594|596)(?!939|947|976)[1-9][0-9]{8}$';
