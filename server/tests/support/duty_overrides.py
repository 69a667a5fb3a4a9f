def build_override_body(worker_id, **fields):
    return {
        "workerId": worker_id,
        "category": "transport",
        "kind": "not_applicable",
        "reason": "Changed status inside Japan",
    } | fields
