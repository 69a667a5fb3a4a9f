def build_job_change_body(worker_id, **fields):
    return {"workerId": worker_id, "reason": "downsizing"} | fields


async def create_job_change_case(staff, worker_id, **fields):
    return await staff.post_json("/job-change-cases", build_job_change_body(worker_id, **fields))
