HOUSING = {"type": "company", "address": "愛媛県松山市一番町1-2-3"}


async def test_card_has_the_workers_address(staff, worker):
    await staff.patch_json(f"/workers/{worker.id}/housing", HOUSING)

    assert (await worker.get_json("/emergency-card"))["address"] == HOUSING["address"]


async def test_card_omits_the_address_of_a_colleague(factory, staff, worker):
    await staff.patch_json(f"/workers/{worker.id}/housing", HOUSING)
    colleague = await factory.create_worker(staff)

    assert (await colleague.get_json("/emergency-card"))["address"] is None


async def test_card_has_the_contact_of_the_assigned_staff_member(factory):
    worker = await factory.create_worker(await factory.create_staff(phone="089-000-0100"))

    assert (await worker.get_json("/emergency-card"))["assignedStaff"]["phone"] == "089-000-0100"
