"""The production process that runs the scheduled jobs: `python -m baytain.scheduler`."""

from apscheduler.schedulers.blocking import BlockingScheduler

from baytain.jobs import add_jobs
from baytain.production import create_production_app

if __name__ == "__main__":
    scheduler = BlockingScheduler()
    add_jobs(scheduler, create_production_app())
    scheduler.start()
