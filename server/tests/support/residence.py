CARD_NUMBER = "AB12345678CD"


async def save_residence_record(staff, worker_id, **fields):
    defaults = {
        "cardName": "NGUYEN THI LAN",
        "birthDate": "1999-04-02",
        "sex": "female",
        "cardNumber": CARD_NUMBER,
        "cardExpiryDate": "2090-05-31",
    }
    return await staff.patch_json(f"/workers/{worker_id}/residence", defaults | fields)
