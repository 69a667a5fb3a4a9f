async def test_responses_forbid_http_caching(staff):
    assert (await staff.get("/workers")).headers["Cache-Control"] == "no-store"
