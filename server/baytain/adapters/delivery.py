"""Definitions that the e-mail and SMS senders share."""

# Shorter than the app's 15 s request timeout, so that the member receives the server's error.
DELIVERY_TIMEOUT_SECONDS = 10


class DeliveryError(Exception):
    """A message was not accepted. The error is logged, so it names neither recipient nor text."""
