"""Devices read audit plans and results through sync; every write uses these routes."""

from uuid import UUID

from fastapi import APIRouter, status

from radstand.audits import service
from radstand.audits.schemas import (
    AuditCompletion,
    AuditPlanRecord,
    AuditPlanRequest,
    AuditPlanValues,
    CompletedAudit,
)
from radstand.auth.dependencies import CurrentUser
from radstand.organizations.dependencies import AdminOrganization, BusinessProOrganization
from radstand.resources import DatabaseSession

router = APIRouter(prefix="/fleet/audit-plans", tags=["fleet"])


@router.post("", status_code=status.HTTP_201_CREATED)
async def create_audit_plans(
    body: AuditPlanRequest,
    organization: BusinessProOrganization,
    user: CurrentUser,
    session: DatabaseSession,
) -> list[AuditPlanRecord]:
    plans = await service.create_plans(session, organization.id, user.id, body)
    return [AuditPlanRecord.model_validate(plan) for plan in plans]


@router.put("/{plan_id}")
async def update_audit_plan(
    plan_id: UUID,
    body: AuditPlanValues,
    organization: BusinessProOrganization,
    session: DatabaseSession,
) -> AuditPlanRecord:
    plan = await service.lock_plan(session, organization.id, plan_id)
    await service.update_plan(session, plan, body)
    return AuditPlanRecord.model_validate(plan)


@router.delete("/{plan_id}", status_code=status.HTTP_204_NO_CONTENT)
async def delete_audit_plan(
    plan_id: UUID, organization: AdminOrganization, session: DatabaseSession
) -> None:
    plan = await service.lock_plan(session, organization.id, plan_id)
    await service.delete_plan(session, plan)


@router.post("/{plan_id}/results", status_code=status.HTTP_201_CREATED)
async def complete_audit_plan(
    plan_id: UUID,
    body: AuditCompletion,
    organization: BusinessProOrganization,
    user: CurrentUser,
    session: DatabaseSession,
) -> CompletedAudit:
    plan = await service.lock_plan(session, organization.id, plan_id)
    result = await service.complete_plan(session, plan, user.id, body)
    return CompletedAudit.model_validate({"plan": plan, "result": result})
