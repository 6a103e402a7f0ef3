-- The layout that rate-limiter-flexible requires. expire is in milliseconds since the epoch.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
