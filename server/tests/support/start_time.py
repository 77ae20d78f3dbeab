from datetime import UTC, datetime

# Noon, so that no test crosses the reset of the daily interest limit by accident.
START_TIME = datetime(2026, 6, 15, 12, tzinfo=UTC)
