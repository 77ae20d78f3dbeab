from gevent import monkey

# psycopg selects its blocking or cooperative wait function at import.
monkey.patch_all()

from dev.server import run_dev_server  # noqa: E402

run_dev_server()
