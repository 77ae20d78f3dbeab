"""The production WSGI entry point. gunicorn.conf.py configures its server."""

from baytain.production import create_production_app

app = create_production_app()
