WHOLE_PERIOD = {"dateFrom": "2000-01-01", "dateTo": "2099-12-31"}


async def fetch_document(staff, path, **params):
    response = await staff.get(path, params=params)
    assert response.status_code == 200, f"expected 200, got {response.status_code}: {response.text}"
    return response.text


async def fetch_ledger(staff, worker_id, **period):
    return await fetch_document(staff, f"/workers/{worker_id}/ledger", **(WHOLE_PERIOD | period))
