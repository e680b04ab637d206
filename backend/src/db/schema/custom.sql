-- What Drizzle's schema cannot say. `npm run db:squash` appends it to the migration.
ALTER TABLE request_rates SET UNLOGGED;
--> statement-breakpoint
-- Finds a live session and counts one request against its account. Every request runs it, and a function keeps its
-- plan, where the embedded database would plan a statement anew each time.
CREATE FUNCTION use_session(session_id text, instant timestamptz)
RETURNS TABLE (account users, session_expires_at timestamptz, requests integer)
LANGUAGE plpgsql AS $$
DECLARE
  live sessions;
BEGIN
  SELECT * INTO live FROM sessions WHERE id = session_id AND expires_at > instant;
  IF NOT FOUND THEN RETURN; END IF;

  INSERT INTO request_rates AS rate (user_id, count, expires_at)
  VALUES (live.user_id, 1, instant + interval '1 minute')
  ON CONFLICT (user_id) DO UPDATE SET
    count = CASE WHEN rate.expires_at <= instant THEN 1 ELSE rate.count + 1 END,
    expires_at = CASE WHEN rate.expires_at <= instant THEN excluded.expires_at ELSE rate.expires_at END
  RETURNING rate.count INTO requests;

  RETURN QUERY SELECT users, live.expires_at, requests FROM users WHERE id = live.user_id;
END
$$;
