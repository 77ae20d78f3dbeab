"""Read by `gunicorn` from the working directory. Pass --bind and --workers on the command line."""

wsgi_app = "baytain.wsgi:app"
worker_class = "gevent"
# Each open WebSocket occupies one connection; the default limit is 1,000.
worker_connections = 10_000
# gevent must patch the standard library before psycopg is imported, or queries block the worker.
preload_app = False
