from otonari.scheduler.service import run_job


async def run_job_to_completion(runtime, function):
    """Run a scheduled job and wait for the deliveries that follow its commit."""
    await run_job(runtime, function)
    await runtime.wait_for_background_tasks()
