def build_consultation_body(worker_id, **fields):
    return {"workerId": worker_id, "topic": "pay", "message": "My pay looks wrong."} | fields


async def create_consultation(worker, **fields):
    return await worker.post_json("/consultations", build_consultation_body(worker.id, **fields))


def build_reply_body(consultation):
    return {"consultationId": consultation["id"], "message": "Let us check the payslip."}
