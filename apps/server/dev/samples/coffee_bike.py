from uuid import UUID, uuid4

from dev.samples.content import SampleContent, build_ellipse
from holt.models.card import CardKind, CardStatus, ShapeType
from holt.perspectives.built_ins import BuiltInPerspectiveId
from holt.sync.builders import build_card_upsert, build_suggestion_new
from holt.sync.record_ids import get_reaction_id
from holt.sync.schemas.operations import CommentAddOperation, ReactionSetOperation


def add_location_cluster(content: SampleContent, root_id: UUID, user_id: UUID) -> None:
    category_id = content.add_category("Location", "#3E8FB8")
    cluster_id = content.add_card(
        root_id, kind=CardKind.CLUSTER, title="Where", category_id=category_id, x=150, y=250
    )
    content.add_card(
        cluster_id,
        kind=CardKind.IDEA,
        title="Saturday market",
        notes="A pitch is €25 a day.",
        category_id=category_id,
        x=0,
        y=60,
        height=104,
    )
    content.add_card(
        cluster_id, kind=CardKind.STICKY, title="Does the council allow trading here?", x=250, y=50
    )
    card_id = content.add_card(
        cluster_id,
        kind=CardKind.IDEA,
        title="Park at the east station exit",
        notes="4,000 commuters pass between 7 and 9.",
        tags=["mornings"],
        category_id=category_id,
        x=0,
        y=400,
        width=220,
        height=170,
    )
    now = content.now
    content.operations += [
        build_card_upsert(card_id, {"status": CardStatus.EXPLORING}, now),
        CommentAddOperation(
            id=uuid4(),
            type="comment:add",
            record_id=uuid4(),
            edited_at=now,
            fields={"card_id": card_id, "text": "Count them on a Monday and a Friday."},
        ),
        ReactionSetOperation(
            id=uuid4(),
            type="reaction:set",
            record_id=get_reaction_id(card_id, user_id, "🔥"),
            edited_at=now,
            fields={"card_id": card_id, "emoji": "🔥", "is_active": True},
        ),
        build_suggestion_new(
            uuid4(),
            {
                "anchor_card_id": card_id,
                "perspective_id": UUID(BuiltInPerspectiveId.SCEPTIC),
                "perspective_name": "Sceptic",
                "title": "Who buys when it rains?",
                "notes": "Your whole week rests on five dry mornings.",
                "offset_x": 20,
                "offset_y": 240,
            },
            now,
        ),
    ]


def add_money_cluster(content: SampleContent, root_id: UUID) -> None:
    category_id = content.add_category("Money", "#C9A227")
    cluster_id = content.add_card(
        root_id, kind=CardKind.CLUSTER, title="Money", category_id=category_id, x=560, y=260
    )
    content.add_card(
        cluster_id,
        kind=CardKind.IDEA,
        title="€3.20 a cup",
        notes="Just under the station café.",
        status=CardStatus.DECIDED,
        category_id=category_id,
        x=650,
        y=40,
        height=150,
    )
    content.add_card(
        cluster_id,
        kind=CardKind.IDEA,
        title="Ten-cup card",
        notes="Paid up front.",
        category_id=category_id,
        x=620,
        y=400,
        height=104,
    )
    content.add_stroke(build_ellipse((720, 448), 135, 80), color="#C8553D", width=6)
    card_id = content.add_card(
        cluster_id, kind=CardKind.IDEA, title="Rent a kiosk", category_id=category_id, x=425, y=90
    )
    content.operations.append(
        build_card_upsert(card_id, {"status": CardStatus.DROPPED}, content.now)
    )


def add_equipment_cluster(content: SampleContent, root_id: UUID) -> None:
    category_id = content.add_category("Equipment", "#3F9463")
    cluster_id = content.add_card(
        root_id, kind=CardKind.CLUSTER, title="The bike", category_id=category_id, x=450, y=800
    )
    card_id = content.add_card(
        cluster_id, kind=CardKind.CHECKLIST, title="Permits", x=650, y=740, height=150
    )
    content.add_checklist_items(
        card_id, {"Food hygiene": True, "Insurance": True, "Street licence": False}
    )
    content.add_card(
        None,
        kind=CardKind.SHAPE,
        shape_type=ShapeType.ELLIPSE,
        title="Open by May",
        x=670,
        y=990,
        width=160,
        height=80,
    )
    content.add_stroke(build_ellipse((412, 1000), 30, 30))
    content.add_stroke(build_ellipse((542, 1002), 30, 30))
    content.add_stroke([(412, 1000), (446, 948), (498, 946), (473, 1002), (412, 1000)])
    content.add_stroke([(473, 1002), (442, 938), (460, 937)])
    content.add_stroke([(498, 946), (492, 927), (477, 928)])
    content.add_stroke([(504, 927), (586, 924), (585, 971), (505, 974), (504, 927)])


def add_coffee_bike(content: SampleContent, user_id: UUID) -> None:
    root_id = content.add_card(
        None, kind=CardKind.CLUSTER, title="Coffee bike", x=320, y=580, width=200
    )
    add_location_cluster(content, root_id, user_id)
    add_money_cluster(content, root_id)
    add_equipment_cluster(content, root_id)
